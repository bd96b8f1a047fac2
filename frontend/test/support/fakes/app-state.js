const { phone, subscribe } = require('../phone');

module.exports = {
  get currentState() {
    return phone.appState;
  },
  addEventListener: subscribe,
};
