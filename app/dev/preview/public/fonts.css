@font-face {
  font-family: Figtree-Regular;
  src: url('/fonts/Figtree-Regular.ttf');
  font-weight: 100 900;
}
@font-face {
  font-family: Figtree-SemiBold;
  src: url('/fonts/Figtree-SemiBold.ttf');
  font-weight: 100 900;
}
@font-face {
  font-family: SourceSerif4-Medium;
  src: url('/fonts/SourceSerif4-Medium.ttf');
  font-weight: 100 900;
}
