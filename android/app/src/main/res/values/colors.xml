<resources>
    <color name="page">#F2F2F2</color>
    <color name="accent">#0062CC</color>
    <bool name="is_light">true</bool>
</resources>
