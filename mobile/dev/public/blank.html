<!doctype html>
<!-- The end-to-end tests open this page to prepare the origin's storage before the app runs. -->
<link rel="icon" href="data:," />
<title>Blank</title>
