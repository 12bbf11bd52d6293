<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#0E4A3A</color>
    <color name="background">#F6F4EE</color>
    <color name="primary">#0E4A3A</color>
</resources>
