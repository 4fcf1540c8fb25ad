import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export const tokenVault = { read: getItemAsync, write: setItemAsync, erase: deleteItemAsync };
