/*
 * A covered screen keeps its layout, as it does on a phone. The web stack sets
 * display: none, so a list would measure its rows as 0 high and mount them all.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
