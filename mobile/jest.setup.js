const { View } = require('react-native');

// The preset's mock of a view lacks the DOM methods that a native view has. Simulated presses are at (0, 0).
View.prototype.getBoundingClientRect = () => ({
  x: 1,
  y: 1,
  left: 1,
  top: 1,
  right: 1,
  bottom: 1,
  width: 0,
  height: 0,
});
