@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Montserrat-Bold;
  src: url('../../assets/fonts/Montserrat-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  display: grid;
  place-items: center;
  height: 100dvh;
  margin: 0;
  background: #dbe2ec;
}

#phone {
  display: flex;
  width: 100vw;
  height: 100dvh;
  overflow: clip;
}

/* A phone shows a caret in a text field, and no ring around it. */
#phone input,
#phone textarea {
  outline: none;
}

/* It also grows a field of several lines with its text. */
#phone textarea {
  field-sizing: content;
}

@media (min-width: 500px) {
  #phone {
    width: 390px;
    height: min(844px, 96dvh);
    border-radius: 28px;
    box-shadow: 0 12px 40px rgb(13 59 102 / 25%);
  }
}
