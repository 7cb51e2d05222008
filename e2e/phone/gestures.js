import { act, fireEvent, screen } from '@testing-library/react-native';

export const press = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));

export const emit = (module, name, event) => act(async () => module.emit(name, event));
