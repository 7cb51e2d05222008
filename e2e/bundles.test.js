import assert from 'node:assert/strict';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { HAND_BACK_PATH } from '../src/services/contract/limits.js';
import { expo, scratchFolder } from './support/processes.js';
import { root } from './support/programs.js';

const PRODUCTION = { AI_WEATHER_PROFILE: 'production', AI_WEATHER_SERVER_URL: 'https://weather.example' };

test('the iOS and Android bundles export, and hold nothing from the sandbox or the server', async () => {
  const output = scratchFolder();
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  // Even with the sandbox asked for.
  await expo(['export', ...platforms, '--no-bytecode', '--source-maps', '--output-dir', output], {
    AI_WEATHER_SANDBOX: '1',
  });
  const maps = readdirSync(output, { recursive: true }).filter((name) => name.endsWith('.map'));
  const [webView, ...others] = maps.filter((name) => name.startsWith('www.bundle'));
  assert.match(readFileSync(join(output, webView), 'utf8'), /node_modules\/leaflet/);
  assert.deepEqual([maps.length, others], [3, []]);
  for (const map of maps.filter((name) => name !== webView)) {
    const own = JSON.parse(readFileSync(join(output, map), 'utf8')).sources.filter(
      (path) => !path.includes('node_modules'),
    );
    const phone = map.includes('android') ? 'android' : 'ios';
    assert.deepEqual(
      own
        .filter((path) => /device\/(store|appleSignIn)\./.test(path))
        .map((path) => basename(path))
        .sort(),
      [`appleSignIn.${phone}.js`, `store.${phone}.js`],
    );
    assert.doesNotMatch(readFileSync(join(output, map), 'utf8'), /"[^"]*node_modules\/zod\//);
    assert.deepEqual(
      own.filter((path) => /(^|\/)(sandbox|server)\/|\.web\.js/.test(path)),
      [],
    );
  }
});

test('a production build refuses the sandbox and a server that is not HTTPS', async () => {
  await assert.rejects(
    expo(['config'], { ...PRODUCTION, AI_WEATHER_SANDBOX: '1' }),
    /cannot use the sandbox/,
  );
  for (const url of ['http://weather.example', '']) {
    await assert.rejects(expo(['config'], { ...PRODUCTION, AI_WEATHER_SERVER_URL: url }), /to be an https/);
  }
  assert.equal(
    JSON.parse(readFileSync(join(root, 'eas.json'), 'utf8')).build.production.env.AI_WEATHER_PROFILE,
    'production',
  );
});

/** A constructed Firebase config for iOS. */
function firebaseFile(appId) {
  const path = join(scratchFolder(), 'GoogleService-Info.plist');
  writeFileSync(
    path,
    `<plist version="1.0"><dict><key>GOOGLE_APP_ID</key><string>${appId}</string></dict></plist>`,
  );
  return path;
}

test('a store build refuses a Firebase config that is missing or a stub', async () => {
  for (const env of [{ EAS_BUILD_PLATFORM: 'ios' }, { GOOGLE_SERVICES_PLIST: firebaseFile('stub') }])
    await assert.rejects(expo(['config'], { ...PRODUCTION, ...env }), /needs GOOGLE_SERVICES_PLIST/);
});

/** The config plugins write to the project that they run in. */
function copyOfProject() {
  const copy = scratchFolder();
  for (const name of ['package.json', 'app.config.js', 'assets', 'scripts'])
    cpSync(join(root, name), join(copy, name), { recursive: true });
  symlinkSync(join(root, 'node_modules'), join(copy, 'node_modules'));
  return copy;
}

test('the iPhone app asks only for while-in-use location, and has what an upload and a launch need', async () => {
  const copy = copyOfProject();
  const { stdout } = await expo(
    ['config', '--type', 'introspect', '--json'],
    { ...PRODUCTION, GOOGLE_SERVICES_PLIST: firebaseFile('1:123456789012:ios:0123456789abcdef') },
    copy,
  );
  const { infoPlist, entitlements } = JSON.parse(stdout.slice(stdout.indexOf('{"'))).ios;
  // The development launcher removes its own local-network entry from release builds.
  const released = Object.keys(infoPlist).filter(
    (key) => !String(infoPlist[key]).startsWith('Expo Dev Launcher'),
  );
  assert.deepEqual(
    released.filter((key) => /UsageDescription|BackgroundModes/.test(key)).sort(),
    // No prompt for motion ever appears, but App Store Connect refuses an upload without its text.
    ['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription', 'UIBackgroundModes'],
  );
  assert.deepEqual(infoPlist.UIBackgroundModes, ['fetch', 'processing']);
  assert.ok(infoPlist.UIApplicationSceneManifest.UISceneConfigurations);
  assert.deepEqual(Object.keys(entitlements).sort(), [
    'aps-environment',
    'com.apple.developer.applesignin',
    'com.apple.developer.usernotifications.time-sensitive',
    'com.apple.security.application-groups',
  ]);
});

test('the iPhone project has the widgets as a target, in one app group with the app', async () => {
  const copy = copyOfProject();
  await expo(['prebuild', '--no-install', '--platform', 'ios'], { ...PRODUCTION, CI: '1' }, copy);
  const read = (path) => readFileSync(join(copy, 'ios', path), 'utf8');
  for (const target of ['AiWeatherForecast', 'ExpoWidgetsTarget'])
    for (const file of [`${target}.entitlements`, 'Info.plist'])
      assert.match(read(`${target}/${file}`), /<string>group.com.aiweatherforecast.app</);
  assert.match(
    read('AiWeatherForecast.xcodeproj/project.pbxproj'),
    /IDENTIFIER = "?com.aiweatherforecast.app.widgets/,
  );
  assert.match(read('Podfile'), /target "ExpoWidgetsTarget"/);
  assert.match(read('ExpoWidgetsTarget/index.swift'), /Weather\(\)\s+Plan\(\)/);
  assert.match(
    read('ExpoWidgetsTarget/Weather.swift'),
    /\[.systemSmall, .systemMedium, .accessoryInline, .accessoryCircular, .accessoryRectangular]/,
  );
});

test('the Android project has its icons and App Link, and asks only for location while in use and notifications', async () => {
  const copy = copyOfProject();
  const GOOGLE_SERVICES_JSON = join(copy, 'google-services.json');
  writeFileSync(
    GOOGLE_SERVICES_JSON,
    JSON.stringify({ mobilesdk_app_id: '1:123456789012:android:0123456789abcdef' }),
  );
  await expo(
    ['prebuild', '--no-install', '--platform', 'android'],
    { ...PRODUCTION, GOOGLE_SERVICES_JSON, CI: '1' },
    copy,
  );
  const read = (path) => readFileSync(join(copy, 'android', path), 'utf8');
  const manifest = read('app/src/main/AndroidManifest.xml');

  // The build merges each library's manifest into the app's.
  const libraries = readdirSync(join(root, 'node_modules'))
    .flatMap((name) =>
      name[0] === '@' ? readdirSync(join(root, 'node_modules', name)).map((each) => join(name, each)) : name,
    )
    .map((name) => join(root, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const entries = [manifest, ...libraries.map((path) => readFileSync(path, 'utf8'))]
    .join()
    .match(/<uses-permission[^>]*>/g);
  const nameOf = (entry) => /name="[^"]*\.(\w+)"/.exec(entry)[1];
  const removed = entries.filter((entry) => entry.includes('tools:node="remove"')).map(nameOf);
  const GRANTED_UNASKED = [
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'WAKE_LOCK',
    'VIBRATE',
    'BILLING',
    // The widgets' scheduler starts again after a restart.
    'RECEIVE_BOOT_COMPLETED',
  ];
  assert.deepEqual(
    [...new Set(entries.map(nameOf))]
      .filter((name) => ![...removed, ...GRANTED_UNASKED].includes(name))
      .sort(),
    ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'POST_NOTIFICATIONS'],
  );

  assert.match(
    manifest,
    new RegExp(
      `autoVerify="true"[^]*?scheme="https" android:host="weather.example" android:path="${HAND_BACK_PATH}"`,
    ),
  );
  assert.match(
    manifest,
    /messaging.default_notification_icon" android:resource="@drawable\/notification_icon"/,
  );
  // Firebase's own manifest takes its colour from firebase.json, and a build fails if the two differ.
  const firebase = JSON.parse(readFileSync(join(root, 'firebase.json'), 'utf8'))['react-native'];
  assert.equal(
    /messaging.default_notification_color" android:resource="([^"]+)"/.exec(manifest)[1],
    firebase.messaging_android_notification_color,
  );
  assert.match(read('app/src/main/res/values/strings.xml'), /user_interface_style"[^>]*>dark</);
  assert.ok(!removed.includes('RECEIVE_BOOT_COMPLETED'));
  for (const name of ['Weather', 'Hours', 'Plan']) {
    assert.match(manifest, new RegExp(`<receiver android:name=".widget.${name}" android:exported="false"`));
    assert.match(
      read(`app/src/main/java/com/aiweatherforecast/app/widget/${name}.java`),
      /extends RNWidgetProvider/,
    );
    assert.match(
      read(`app/src/main/res/xml/widgetprovider_${name.toLowerCase()}.xml`),
      /updatePeriodMillis="1800000"/,
    );
  }
  // Only a launcher may read the widgets' pictures, at the address where the library offers them to all.
  const library = join(root, 'node_modules/react-native-android-widget/android/src/main/AndroidManifest.xml');
  const [authority] = /android:authorities="[^"]+"/.exec(readFileSync(library, 'utf8'));
  assert.match(manifest, /RNWidgetImageProvider" tools:node="remove"/);
  assert.ok(manifest.includes(`<provider android:name=".WidgetImages" ${authority}`));
  assert.match(manifest, /<queries>[^]*category.HOME[^]*<\/queries>/);
  assert.match(read('app/src/main/java/com/aiweatherforecast/app/WidgetImages.java'), /if \(!isLauncher/);
  assert.match(manifest, /allowBackup="false"/);
  assert.match(read('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'), /<foreground[^]*<monochrome/);
  assert.match(read('gradle.properties'), /^edgeToEdgeEnabled=true/m);
});

test('src holds screens, services and components, and the linter keeps them apart', async () => {
  assert.deepEqual(readdirSync(join(root, 'src')).sort(), ['components', 'screens', 'services']);
  const eslint = new ESLint({ cwd: root });
  for (const [filePath, code, rule = 'import/no-restricted-paths'] of [
    ['src/components/Card.js', "import '../services/api';"],
    ['src/components/Card.js', "import '../screens/Week';"],
    ['src/services/api.js', "import '../components/Card';"],
    ['src/services/weather/geo.js', "import '../device/clock';"],
    ['src/screens/Week.js', "import '../../server/errors.js';"],
    ['src/screens/Week.js', "import '../../sandbox/app/clock';"],
    ['server/errors.js', "import '../src/services/api.js';"],
    ['server/errors.js', "import '../sandbox/lock.js';"],
    ['src/services/weather/geo.js', 'export const now = Date.now();', 'no-restricted-syntax'],
    ['src/services/weather/geo.js', "import 'react';", 'no-restricted-syntax'],
    [
      'src/screens/Home/Hero.js',
      'export const read = (snapshot) => snapshot.current;',
      'no-restricted-syntax',
    ],
    ['server/jobs.js', 'export const read = (data) => data.hours.precip;', 'no-restricted-syntax'],
    ['src/services/weather/rainLine.js', 'export const read = ({ slots }) => slots;', 'no-restricted-syntax'],
    [
      'src/services/weather/compare.js',
      'export const isGale = ({ gust }) => gust >= 90;',
      'no-restricted-syntax',
    ],
    ['src/screens/Week.js', 'export const isCold = (day) => Number(day.low) < -20;', 'no-restricted-syntax'],
    ['server/jobs.js', 'const BAD = 150;\nexport const isBad = (aqi) => aqi > BAD;', 'no-restricted-syntax'],
    ['src/screens/Week.js', 'export const sorted = (all) => all.toSorted();', 'no-restricted-properties'],
    ['src/services/api.js', 'export const by = Object.groupBy([], String);', 'no-restricted-properties'],
    ['src/services/api.js', 'export const first = (map) => map.keys().take(1);', 'no-restricted-syntax'],
    ['src/services/contract/limits.js', "import '../weather/time.js';"],
    ['server/billing/access.js', "import '../account/nonces.js';"],
    ['server/places/ranking.js', "import '../jobs.js';"],
    ['src/services/api.js', "import './account/access';"],
    ['src/screens/Home/Hero.js', "export { Home } from './Home';", 'import/no-cycle'],
  ]) {
    const [{ messages }] = await eslint.lintText(code, { filePath });
    assert.ok(
      messages.some(({ ruleId }) => ruleId === rule),
      `${filePath}: ${code}`,
    );
  }
});
