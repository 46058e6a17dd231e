<!doctype html>
<title>The browser side of platform/, with no app</title>
<div id="root"></div>
<script type="module" src="./main.ts"></script>
