const recordShare = (phone, item) => phone.setState({ shared: [...phone.getState().shared, item] });

function pickedFile({ name, text, bytes, size }) {
  const content = bytes ? Uint8Array.from(bytes) : new TextEncoder().encode(text);
  return { name, size: size ?? content.length, readBytes: async () => content };
}

export function createFiles(phone) {
  return {
    pick: () =>
      new Promise((resolve) => {
        phone.setState({ pickerOpen: true });
        const stop = phone.signals.fileChosen.listen((file) => {
          stop();
          phone.setState({ pickerOpen: false });
          resolve(file ? pickedFile(file) : null);
        });
      }),

    share: async ({ name, text }) => recordShare(phone, { name, text }),
  };
}

export function createSharing(phone) {
  return {
    copy: async (text) => phone.setState({ clipboard: text }),
    shareText: async (text) => recordShare(phone, { text }),
  };
}
