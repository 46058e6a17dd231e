<resources>
    <color name="page">#010101</color>
    <color name="accent">#6CB0FF</color>
    <bool name="is_light">false</bool>
</resources>
