<resources>
    <color name="page">#010101</color>
    <color name="accent">#4DA3FF</color>
    <bool name="is_light">false</bool>
</resources>
