/* --unit is the base stroke width, which grows more slowly than the map's scale. */
.zoom-12 {
  --unit: 0.7px;
}
.zoom-13 {
  --unit: 1.1px;
}
.zoom-14 {
  --unit: 1.8px;
}
.zoom-15 {
  --unit: 3px;
}
.zoom-16 {
  --unit: 4px;
}
.zoom-17 {
  --unit: 6px;
}

.tile svg {
  position: absolute;
  top: -1px;
  left: -1px;
  width: 258px;
  height: 258px;
  background: var(--land);
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.tile path {
  vector-effect: non-scaling-stroke;
}

.urban {
  fill: var(--urban);
}
.building {
  fill: var(--building);
}
.forest {
  fill: var(--forest);
}
.contour {
  fill: var(--contour);
  stroke: var(--contour);
  stroke-width: 1.5px;
}
.wetland {
  fill: var(--wetland);
}
.park {
  fill: var(--park);
  stroke: var(--park);
  stroke-width: var(--unit);
}
.water {
  fill: var(--water);
  stroke: var(--shore);
  stroke-width: 1px;
}
.canal {
  stroke: var(--water);
  stroke-width: calc(var(--unit) * 1.6);
}
.river {
  stroke: var(--water);
  stroke-width: calc(var(--unit) * 6.5);
}
.railway {
  stroke: var(--railway);
  stroke-dasharray: 6 5;
  stroke-width: 1.5px;
}

.street {
  --width: calc(var(--unit) * 1.2);
}
.secondary {
  --width: calc(var(--unit) * 2.2);
}
.primary {
  --width: calc(var(--unit) * 3.2);
  --road: var(--primary);
  --road-casing: var(--primary-casing);
}
.street,
.secondary,
.primary {
  stroke: var(--road);
  stroke-width: var(--width);
}
.zoom-12 .street {
  display: none;
}
.casing {
  stroke: var(--road-casing);
  stroke-width: calc(var(--width) + 1.5px);
}
