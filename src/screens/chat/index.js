import Chat from './ChatScreen';
import Thread from './ThreadScreen';

export {default as UnreadTag} from './UnreadTag';

export const CHAT_SCREENS = {Chat, Thread};
