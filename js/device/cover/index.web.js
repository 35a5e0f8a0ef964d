// The cover itself takes the touches. `inert` or `pointer-events` would have every element styled again, twice.
export const beneathCover = {
  onKeyDownCapture(event) {
    if (event.key === 'Enter' || event.key === ' ') {
      event.preventDefault();
      event.stopPropagation();
    }
  },
};
