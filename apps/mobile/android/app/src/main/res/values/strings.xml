<resources>
    <string name="app_name" translatable="false">Word Finder</string>
</resources>
