<resources>
    <color name="app_background">#FAF7F0</color>
    <color name="app_primary">#0E5A47</color>
    <color name="ic_launcher_background">#0E5A47</color>
</resources>
