// @react-native-firebase/crashlytics, after lib/index.ts and lib/handlers.ts.
export function fakeCrashlytics({configured = true, collecting = true} = {}) {
  const uploads = [];
  let handler = () => {};
  const ErrorUtils = {
    getGlobalHandler: () => handler,
    setGlobalHandler: next => (handler = next),
  };
  const upload = error =>
    uploads.push({message: error.message, stack: error.stack});

  const library = {
    getCrashlytics() {
      if (!configured)
        throw new Error("No Firebase App '[DEFAULT]' has been created");
      const original = handler;
      handler = (error, fatal) => {
        if (!collecting) original(error, fatal);
        else
          upload(
            error instanceof Error
              ? error
              : {message: `Unknown Error: ${error}`},
          );
      };
      return {isCrashlyticsCollectionEnabled: collecting};
    },
    recordError(_crashlytics, error) {
      if (error instanceof Error) upload(error);
    },
  };
  return {library, ErrorUtils, uploads};
}
