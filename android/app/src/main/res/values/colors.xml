<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#0E66BA</color>
    <color name="launch_background">#4F62E2</color>
    <color name="window_background">#F7F6FB</color>
</resources>
