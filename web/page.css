@font-face {
  font-family: Roboto-Regular;
  src: url('../src/assets/fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: Roboto-Medium;
  src: url('../src/assets/fonts/Roboto-Medium.ttf');
}
@font-face {
  font-family: Roboto-Bold;
  src: url('../src/assets/fonts/Roboto-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}

/* A screen that lies behind another must not take the keyboard's focus. */
[aria-hidden='true']:has(button, input, [tabindex='0']) {
  visibility: hidden;
}
