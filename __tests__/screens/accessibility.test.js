import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { DEMO_MEMBERS } from '../../dev/demo/members';
import { MEMBER_TOURS } from '../../dev/tours/memberTours';
import { tourSignIn } from '../../dev/tours/stateTours';
import { getHandleId } from '../../functions/shared/ids';
import { fillIn } from '../support/app/gestures';
import { createPhone, launchApp, launchAppAs } from '../support/app/phone';
import { createUniqueWord } from '../support/members';
import { readDocument } from '../support/serverDocuments';

// Native inputs and switches have a role of their own.
const INPUT_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch'];

function isControl({ type, props }) {
  return (
    typeof type === 'string' &&
    props.accessible !== false &&
    (INPUT_TYPES.includes(type) || 'onClick' in props)
  );
}

/** A screen reader presents an accessible element as a whole, without the controls inside it. */
function isInsideAccessibleElement({ parent }) {
  if (!parent) return false;
  const isAccessible = typeof parent.type === 'string' && parent.props.accessible === true;
  return isAccessible || isInsideAccessibleElement(parent);
}

function findReachableControls() {
  return screen.UNSAFE_root.findAll(isControl).filter(
    (control) => !isHiddenFromAccessibility(control) && !isInsideAccessibleElement(control),
  );
}

function hasRoleAndName({ type, props }) {
  const hasRole = INPUT_TYPES.includes(type) || Boolean(props.role ?? props.accessibilityRole);
  return hasRole && Boolean(props['aria-label'] ?? props.accessibilityLabel);
}

function describeControl(control) {
  const ownerNames = [];
  for (let owner = control.parent; owner && ownerNames.length < 6; owner = owner.parent) {
    ownerNames.push(owner.type.displayName ?? owner.type.name ?? owner.type);
  }
  return ownerNames.join(' < ');
}

const driver = {
  fillIn,
  async press(name, role = 'button') {
    fireEvent.press((await screen.findAllByRole(role, { name, disabled: false }))[0]);
  },
  async inspect(screenName, text) {
    await screen.findAllByText(text);
    const controls = findReachableControls();
    const faultyControls = controls.filter((control) => !hasRoleAndName(control));
    expect(controls).not.toHaveLength(0);
    expect({ [screenName]: faultyControls.map(describeControl) }).toEqual({ [screenName]: [] });
  },
};

test('every control of the sign-in screens has a role and a name', async () => {
  await launchApp(createPhone());

  await tourSignIn(driver, `${createUniqueWord()}@example.org`);
});

test.each(Object.keys(MEMBER_TOURS))('every control in %s has a role and a name', async (name) => {
  await launchAppAs(await readDocument(`handles/${getHandleId(DEMO_MEMBERS[0].handle)}`));

  await MEMBER_TOURS[name](driver);
});
