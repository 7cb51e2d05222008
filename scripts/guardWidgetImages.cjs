// A config plugin for Android.
//
// The widget library hands its pictures over through a provider that every installed app may read, and they show
// where the user is. This puts one in its place that answers only a launcher.
const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** @param {string} appId */
const providerSource = (appId) => `package ${appId};

import android.content.Context;
import android.content.Intent;
import android.content.pm.PackageManager;
import android.content.pm.ResolveInfo;
import android.net.Uri;
import android.os.ParcelFileDescriptor;
import com.reactnativeandroidwidget.RNWidgetImageProvider;
import java.io.FileNotFoundException;

public class WidgetImages extends RNWidgetImageProvider {
    @Override
    public ParcelFileDescriptor openFile(Uri uri, String mode) throws FileNotFoundException {
        if (!isLauncher(getContext())) throw new FileNotFoundException("Only a launcher may read a widget");
        return super.openFile(uri, mode);
    }

    // The system's own hosts of widgets hold this permission. Any other must be the launcher that the user chose.
    private boolean isLauncher(Context context) {
        if (context.checkCallingPermission("android.permission.BIND_APPWIDGET") == PackageManager.PERMISSION_GRANTED)
            return true;
        Intent home = new Intent(Intent.ACTION_MAIN).addCategory(Intent.CATEGORY_HOME);
        ResolveInfo chosen = context.getPackageManager().resolveActivity(home, PackageManager.MATCH_DEFAULT_ONLY);
        return chosen != null && chosen.activityInfo.packageName.equals(getCallingPackage());
    }
}
`;

/** @param {string} name */
const named = (name) => [{ $: { 'android:name': name } }];

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withSource = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const appId = String(mod.android?.package);
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/java', ...appId.split('.'));
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, 'WidgetImages.java'), providerSource(appId));
      return mod;
    },
  ]);

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) =>
  withAndroidManifest(withSource(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    /** @type {typeof application & { provider?: { $: Record<string, string> }[] }} */
    const withProviders = application;
    if (withProviders.provider?.some(({ $ }) => $['android:name'] === '.WidgetImages')) return mod;
    (withProviders.provider ??= []).push(
      { $: { 'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider', 'tools:node': 'remove' } },
      {
        $: {
          'android:name': '.WidgetImages',
          'android:authorities': '${applicationId}.rnwidget.imageprovider',
          'android:exported': 'true',
        },
      },
    );
    // Without this, Android hides from the app which launcher was chosen.
    mod.modResults.manifest.queries.push({
      intent: [
        { action: named('android.intent.action.MAIN'), category: named('android.intent.category.HOME') },
      ],
    });
    return mod;
  });
