// The local web build acts as an iPhone, or as an Android phone once it has been opened with ?phone=android.
const KEY = 'sandbox.phone';

// The app's own links drop the query, so the tab remembers it.
const asked = new URLSearchParams(location.search).get('phone');
if (asked) sessionStorage.setItem(KEY, asked.toLowerCase());

export const isAndroid = sessionStorage.getItem(KEY) === 'android';
