// The web build holds FlatList anyway, and Legend List would add 50 KB to its download.
export { FlatList as LongList } from 'react-native';
