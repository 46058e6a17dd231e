<?xml version="1.0" encoding="utf-8"?>
<!-- Devices speak plain HTTP. This file cannot name address ranges, so the app's own client keeps HTTP local. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
        </trust-anchors>
    </base-config>
</network-security-config>
