// react-native-share, after index.ts and share_download_paths.xml.
export const shareSheet = {cancels: false, shared: []};

export default {
  async open({failOnCancel = true, ...options}) {
    if (options.url && !options.url.startsWith('file:///cache/'))
      throw new Error('Failed to find configured root');
    if (shareSheet.cancels) {
      if (failOnCancel) throw new Error('User did not share');
      return {success: false, dismissedAction: true};
    }
    shareSheet.shared.push(options);
    return {success: true};
  },
};
