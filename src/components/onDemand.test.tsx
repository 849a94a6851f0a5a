import { render, screen } from '@testing-library/react-native';
import { Suspense } from 'react';
import { Text } from 'react-native';
import { onDemand } from './onDemand';

const Greeting = ({ name }) => <Text>{`Hello ${name}`}</Text>;

async function draw(Component) {
  const Fallback = jest.fn(() => null);
  await render(
    <Suspense fallback={<Fallback />}>
      <Component name="Ana" />
    </Suspense>,
  );
  await screen.findByText('Hello Ana');
  return { waited: Fallback.mock.calls.length > 0 };
}

const slowly = () => new Promise((resolve) => setTimeout(resolve, 20, Greeting));

test('code that was fetched ahead is drawn with no fallback', async () => {
  const Component = onDemand(slowly);
  await Component.preload();
  expect(await draw(Component)).toEqual({ waited: false });
});

test('after a failed fetch ahead, drawing it fetches again', async () => {
  const Component = onDemand(jest.fn(slowly).mockRejectedValueOnce(new Error('offline')));
  await expect(Component.preload()).rejects.toThrow('offline');
  expect(await draw(Component)).toEqual({ waited: true });
});
