html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}

/* A phone draws no scroll bar at rest and no focus ring around a text field. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* On a phone, an SVG without a size fills its layout box. A browser makes it 300 × 150. */
svg:not([width]) {
  width: 100%;
  height: 100%;
}

/* Black over light content and white over dark content. The sizes match the insets in SafeAreaProvider.tsx. */
.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}
.status-bar {
  inset: 0 0 auto;
  height: 47px;
  mask:
    url('/statusTime.svg') left 44px top 18px no-repeat,
    url('/statusIcons.svg') right 28px top 18px no-repeat;
}
.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
}

@media (height < 800px) {
  .status-bar {
    height: 20px;
    mask-position:
      left 8px top 3px,
      right 6px top 3px;
  }
  .home-indicator {
    display: none;
  }
}
