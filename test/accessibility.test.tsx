import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Pressable } from 'react-native';

import { FULL_SCREENS, PANE_SCREENS } from '@/navigation/screens';
import { TabStack } from '@/navigation/TabStack';

import { buildFullGradebook, convertToChanges } from './buildFullGradebook';
import { renderApp } from './renderApp';
import { press } from './userActions';

/** Each screen reads the keys that its route declares. */
const ROUTE_PARAMS = {
  classId: 'class1',
  assignmentId: 'assignment1',
  studentId: 'student1',
  categoryId: 'category1',
  aiResultId: 'result1',
  system: 'gcse',
};
const ROUTE_PARAM_OVERRIDES = { SchoolSystemExport: { system: 'canvas' } };

const INPUT_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch'];

function getTextContent(element): string {
  if (typeof element === 'string') return element;
  return element.props['aria-hidden'] ? '' : element.children.map(getTextContent).join('');
}

/** Returns a description of each visible control that lacks a role or a name. */
function findUnlabelledControls() {
  const controls = screen.root.findAll(
    ({ type, props }) =>
      typeof type === 'string' &&
      props.accessible !== false &&
      (INPUT_TYPES.includes(type) || props.onClick !== undefined),
  );
  return controls.flatMap((control) => {
    const { type, props } = control;
    const role = type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole);
    const name = props['aria-label'] ?? props.accessibilityLabel ?? getTextContent(control).trim();
    return role && name ? [] : [`${type} with role "${role}" and name "${name}"`];
  });
}

async function waitUntilLoaded() {
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  expect(screen.queryByText(/Something went wrong|No longer here|Could not load/)).toBeNull();
}

function renderFullGradebook() {
  return renderApp({ changes: convertToChanges(buildFullGradebook()), services: { aiClient: {} } });
}

test('the audit reports a control without a role or a name', () => {
  render(<Pressable onPress={() => {}} />);

  expect(findUnlabelledControls()).toHaveLength(1);
});

test('every control on the four tabs has a role and a name', async () => {
  await renderFullGradebook();

  for (const tabName of ['Mark', 'Insights', 'Settings', 'Classes']) {
    await press(tabName, 'tab');
    await waitUntilLoaded();
  }

  expect(findUnlabelledControls()).toEqual([]);
});

test('every control on every other screen has a role and a name', async () => {
  await renderFullGradebook();
  const navigation = screen.UNSAFE_getByType(TabStack).props.navigation.getParent();
  const faults = [];

  for (const name of Object.keys({ ...PANE_SCREENS, ...FULL_SCREENS })) {
    await act(async () =>
      navigation.push(name, { ...ROUTE_PARAMS, ...ROUTE_PARAM_OVERRIDES[name] }),
    );
    await waitUntilLoaded();
    faults.push(...findUnlabelledControls().map((fault) => `${name}: ${fault}`));
    await act(async () => navigation.popToTop());
  }

  expect(faults).toEqual([]);
}, 120_000);
