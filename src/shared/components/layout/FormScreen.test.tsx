import { useNavigation, type ParamListBase } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
} from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';
import { z } from 'zod';

import { createMoneySchema, timeSchema } from '@/shared/helpers/schemas';
import { useZodForm } from '@/shared/hooks/useZodForm';
import { renderScreen } from '@test/renderScreen';
import { fillField, pressButton, selectRadio } from '@test/userActions';

import { ActionBar, Button, FormScreen, MoneyField, TimeField } from '..';

const Stack = createNativeStackNavigator();
const schema = z.object({ price: createMoneySchema('USD'), time: timeSchema });
const onSubmit = jest.fn();

function StartScreen() {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  return <Button label="Open form" onPress={() => navigation.navigate('Form')} />;
}

function PriceForm() {
  const { control, formState, handleSubmit } = useZodForm(schema, { price: '', time: '00:00' });
  const submitForm = handleSubmit((values) => onSubmit(values));
  return (
    <FormScreen
      title="Price rule"
      isDirty={formState.isDirty}
      footer={<ActionBar action={{ label: 'Save', onPress: submitForm }} />}
    >
      <MoneyField control={control} name="price" label="Price" currency="USD" />
      <TimeField control={control} name="time" label="Starts" />
    </FormScreen>
  );
}

function FormNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Start" component={StartScreen} />
      <Stack.Screen name="Form" component={PriceForm} />
    </Stack.Navigator>
  );
}

async function openForm(price: string) {
  await renderScreen(FormNavigator);
  await pressButton('Open form');
  await fillField('Price', price);
}

test('submits the parsed values of its fields', async () => {
  await openForm('12,50');
  await pressButton('Starts: 12:00 AM');
  await selectRadio('1:30 AM');

  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith({ price: 1250, time: '01:30' });
});

test('shows the error of an invalid field', async () => {
  await openForm('ten');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter an amount like 12.50.');
});

test('closes an unchanged form without a question', async () => {
  await openForm('');

  await pressButton('Back');

  expect(screen.queryByText('Price rule')).not.toBeOnTheScreen();
});

test('keeps the input when the user declines to discard it', async () => {
  await openForm('12');
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('12');
});

test('closes a changed form when the user discards it', async () => {
  await openForm('12');
  await pressButton('Back');

  await pressButton('Discard');

  expect(screen.queryByText('Price rule')).not.toBeOnTheScreen();
});
