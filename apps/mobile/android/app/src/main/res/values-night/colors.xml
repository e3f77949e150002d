<resources>
    <color name="app_background">#101614</color>
    <color name="app_primary">#6FD3AE</color>
</resources>
