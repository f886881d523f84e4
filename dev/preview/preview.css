@font-face {
  font-family: 'Barlow-Bold';
  src: url('../../assets/fonts/Barlow-Bold.ttf');
}
@font-face {
  font-family: 'Barlow-SemiBold';
  src: url('../../assets/fonts/Barlow-SemiBold.ttf');
}
@font-face {
  font-family: 'Inter-Regular';
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-Medium';
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'Inter-Bold';
  src: url('../../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  height: 100%;
  background: #05080f;
}

/* The transform keeps modals, which are fixed to the viewport, inside the phone-width column. */
body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* The mask blends the sample's edges into the table behind it. */
.sample {
  position: absolute;
  left: 50%;
  height: 0;
  transform: translate(-50%, -50%);
  mask:
    linear-gradient(transparent, #000 6% 94%, transparent) intersect,
    linear-gradient(to right, transparent, #000 10% 90%, transparent);
}

.sample-picker {
  position: absolute;
  top: calc(env(safe-area-inset-top) + 64px);
  left: 50%;
  transform: translateX(-50%);
  padding: 4px 8px;
  border: 1px dashed #9aa7ba;
  border-radius: 8px;
  background: #0b1220cc;
  color: #f3f6fb;
  font: 12px 'Inter-Medium';
}

/*
 * On a phone, a covered screen keeps its layout. With `display: none` its rows would measure 0,
 * and a virtualised list would draw all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
