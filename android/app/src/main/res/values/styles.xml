<resources>
    <style name="BaseTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="colorAccent">@color/accent</item>
    </style>

    <style name="AppTheme" parent="BaseTheme" />
</resources>
