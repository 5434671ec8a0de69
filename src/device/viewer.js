import {viewDocument} from '@react-native-documents/viewer';
import {makeNamedCopy} from './namedCopy';

export const viewer = {
  async open({path, name, type}) {
    const uri = await makeNamedCopy({path, name});
    await viewDocument({uri, mimeType: type, headerTitle: name});
  },
};
