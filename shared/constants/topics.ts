/** What the socket can say has changed, so that the app reads it again. */

export type Topic = 'matches' | 'wallet' | 'chats' | 'me';
