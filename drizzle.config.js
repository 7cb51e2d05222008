export default { dialect: 'postgresql', schema: './server/schema/*.js', out: './server/migrations' };
