export { nice, ticks } from 'd3-array';
export { arc, area, curveMonotoneX, pie } from 'd3-shape';
