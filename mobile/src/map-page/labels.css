.label {
  --halo: var(--urban);
  --shift: 0px;
  position: absolute;
  width: max-content;
  font-size: 12px;
  text-align: center;
  text-shadow:
    1px 1px 1px var(--halo),
    -1px 1px 1px var(--halo),
    1px -1px 1px var(--halo),
    -1px -1px 1px var(--halo),
    0 0 3px var(--halo);
  transform: translate(-50%, -50%) rotate(var(--angle));
}

.label-road {
  color: var(--soft-text);
  font-size: 11px;
}

.label-district {
  color: var(--soft-text);
  font-size: 11px;
  text-transform: uppercase;
}

.label-lake,
.label-waterway {
  --halo: var(--water);
  color: var(--water-text);
}

.label-lake {
  max-width: 80px;
  font-size: 13px;
  text-shadow: none;
}

/* Letter spacing would break the headline that joins Devanagari letters. */
.label-district:lang(en),
.label-lake:lang(en),
.label-waterway:lang(en) {
  letter-spacing: 0.1em;
}

/* The symbol is centred on the coordinates and the name hangs below it. */
.label-landmark,
.label-garden,
.label-peak {
  max-width: 104px;
  transform: translate(calc(var(--shift) - 50%), -5px);
}

.label-garden,
.label-peak {
  color: var(--park-text);
}

.label-landmark::before,
.label-garden::before,
.label-peak::before {
  content: '';
  display: block;
  box-sizing: border-box;
  width: 10px;
  height: 10px;
  margin: 0 auto 2px;
  border: 2px solid var(--halo);
  border-radius: 50%;
  background: currentcolor;
  transform: translateX(calc(-1 * var(--shift)));
}

.label-peak::before {
  width: 12px;
  border: 0;
  border-radius: 0;
  clip-path: polygon(50% 0, 100% 100%, 0 100%);
}

/* The pin stands on this landmark and replaces its symbol. */
.label-under-pin {
  transform: translate(-50%, 5px);
}

.label-under-pin::before {
  display: none;
}

.pin {
  position: absolute;
  display: grid;
  justify-items: center;
  gap: 2px;
  width: max-content;
  transform: translate(-50%, calc(2px - 100%));
}

.pin svg {
  width: 32px;
  filter: drop-shadow(0 2px 2px rgb(10 20 28 / 35%));
}

.pin path {
  fill: var(--accent);
  stroke: #ffffff;
  stroke-linejoin: round;
  stroke-width: 2.5;
}

.pin circle {
  fill: var(--on-accent);
}

.pin-caption {
  padding: 5px 10px;
  border-radius: 14px;
  background: var(--text);
  box-shadow: var(--shadow);
  color: var(--land);
}
