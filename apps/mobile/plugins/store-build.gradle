// Read at build time, so that no password is written into android/.
def missingKeySettings = [
    'ANDROID_KEYSTORE', 'ANDROID_KEYSTORE_PASSWORD', 'ANDROID_KEY_ALIAS', 'ANDROID_KEY_PASSWORD',
].findAll { !System.getenv(it) }

if (missingKeySettings.isEmpty()) {
    android {
        signingConfigs {
            upload {
                storeFile file(System.getenv('ANDROID_KEYSTORE'))
                storePassword System.getenv('ANDROID_KEYSTORE_PASSWORD')
                keyAlias System.getenv('ANDROID_KEY_ALIAS')
                keyPassword System.getenv('ANDROID_KEY_PASSWORD')
            }
        }
        buildTypes {
            release {
                signingConfig signingConfigs.upload
            }
        }
    }
}

def missing = project.ext.missingSettings + missingKeySettings
gradle.taskGraph.whenReady { graph ->
    if (graph.hasTask(':app:bundleRelease') && !missing.isEmpty()) {
        throw new GradleException("A store build needs ${missing.join(', ')}. See docs/releasing.md.")
    }
}
