@font-face {
  font-family: Fraunces-Bold;
  src: url('/fonts/Fraunces-Bold.ttf');
}
@font-face {
  font-family: Figtree-Medium;
  src: url('/fonts/Figtree-Medium.ttf');
}
@font-face {
  font-family: Figtree-Bold;
  src: url('/fonts/Figtree-Bold.ttf');
}
@font-face {
  font-family: Figtree-ExtraBold;
  src: url('/fonts/Figtree-ExtraBold.ttf');
}
