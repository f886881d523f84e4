<resources>
    <!-- Android 12 and later draw the launch screen themselves, from the app icon. -->
    <style name="AppTheme" parent="BaseTheme">
        <item name="android:windowBackground">@color/launch_background</item>
        <item name="android:windowSplashScreenBackground">@color/launch_background</item>
    </style>
</resources>
