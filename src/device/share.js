import Share from 'react-native-share';
import {makeNamedCopy} from './namedCopy';

export const share = {
  async files(files) {
    const urls = await Promise.all(files.map(makeNamedCopy));
    // Android offers a list, even of one, only to apps that take several files.
    const content =
      files.length === 1 ? {url: urls[0], type: files[0].type} : {urls};
    await Share.open({...content, failOnCancel: false});
  },

  async text({title, message}) {
    await Share.open({title, message, failOnCancel: false});
  },

  async link({title, url}) {
    await Share.open({title, subject: title, url, failOnCancel: false});
  },
};
