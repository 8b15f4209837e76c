.map {
  position: absolute;
  inset: 0;
  /* Unlike "hidden", "clip" does not scroll when a pin outside the view takes the focus. */
  overflow: clip;
  cursor: grab;
  touch-action: none;
  user-select: none;
}

.map:active {
  cursor: grabbing;
}

.map-labels {
  font-size: 11px;
  paint-order: stroke;
  stroke-linejoin: round;
  stroke-width: 3px;
  text-anchor: middle;
}

.map-markers {
  position: absolute;
  top: 50%;
  left: 50%;
}

.map-pin {
  position: absolute;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

.map-pin img {
  display: block;
  max-width: none;
  pointer-events: none;
}

.map-user {
  position: absolute;
  width: 20px;
  height: 20px;
  margin: -10px;
  border: 3px solid var(--on-fill);
  border-radius: 50%;
  background: var(--position);
  box-shadow: 0 0 0 14px color-mix(in srgb, var(--position) 18%, transparent);
  pointer-events: none;
}
