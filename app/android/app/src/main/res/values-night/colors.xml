<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#0D1412</color>
    <color name="primary">#9FDDB9</color>
</resources>
