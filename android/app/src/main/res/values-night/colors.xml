<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#7CC0FF</color>
    <color name="launch_background">#12102B</color>
    <color name="window_background">#12102B</color>
</resources>
