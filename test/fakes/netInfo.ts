// @react-native-community/netinfo. It also reports changes of detail, and polls a Google address unless told not to.
export const connection = {report: () => {}, pollsTheInternet: true};

export default {
  configure({reachabilityShouldRun}) {
    connection.pollsTheInternet = reachabilityShouldRun();
  },
  addEventListener(listener) {
    connection.report = listener;
    listener({type: 'unknown', isConnected: null});
  },
};
