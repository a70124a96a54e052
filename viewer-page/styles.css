html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--viewerCanvas);
  -webkit-user-select: none;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}

#scroller {
  height: 100%;
  overflow: auto;
  /* Safari has no scroll anchoring, so PageList does it for every engine. */
  overflow-anchor: none;
  touch-action: pan-x pan-y;
}

/* Every length is proportional to --zoom, so a CSS scale previews a zoom exactly. */
#content {
  display: flow-root;
  width: calc(100% * var(--zoom, 1));
  /* Lets the last page scroll clear of the app's page counter. */
  padding-bottom: calc(14vw * var(--zoom, 1));
  transform-origin: 0 0;
}

.page {
  position: relative;
  width: 93%;
  margin: 3.5%;
  overflow: hidden;
  background: var(--paper);
  box-shadow: 0 1px 4px var(--shadow);
  /* A touch whose target is removed stops reaching the scroller, and canvases are replaced. */
  pointer-events: none;
}

/* Fills the view, so that the app's notice covers no other page. */
.page.unavailable {
  height: calc((100vh - 7vw) * var(--zoom, 1));
  background: none;
}

.page canvas {
  position: absolute;
}
