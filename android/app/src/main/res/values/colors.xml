<resources>
    <color name="launch_background">#0B1220</color>
    <color name="accent">#1668D9</color>
</resources>
