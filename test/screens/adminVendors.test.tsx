import { screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { buildAdminVendor, FakeAdmin } from '../support/admin';
import { expectText, openAdmin } from '../support/adminScreens';
import { HttpError } from '../support/fakeServer';
import { fillField, press, server } from '../support/renderApp';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

let admin;

beforeEach(() => {
  admin = new FakeAdmin(server);
});

async function openVendor(overrides) {
  const vendor = buildAdminVendor(overrides);
  admin.lists.vendors.push(vendor);
  await openAdmin(`/vendors/${vendor.id}`);
  return vendor;
}

async function openLinkedVendor() {
  await openVendor({ ownerUserId: admin.addUser().id });
  await screen.findByText('sanjay@example.com');
}

async function lookUpAccount(idText, buttonName = 'Link an account') {
  await press(buttonName);
  await fillField('Account ID', idText);
  await press('Find account');
}

describe('archiving', () => {
  it('deactivates a vendor after a warning about its open requests', async () => {
    const vendor = await openVendor();
    await press('Archive');
    await screen.findByText(/its open requests will be declined/);
    expect(vendor.active).toBe(true);
    await press('Archive');
    await waitFor(() => expect(vendor.active).toBe(false));
  });
});

describe('vendor linking', () => {
  it('shows whose account a pasted ID is, and links it only after confirmation', async () => {
    const user = admin.addUser();
    getStringAsync.mockResolvedValue(`My ID: ${user.id}`);
    const vendor = await openVendor();
    await press('Link an account');
    await press('Paste');
    await expectText('sanjay@example.com');
    expect(vendor.ownerUserId).toBeNull();
    await press('Link account');
    await screen.findByRole('button', { name: 'Unlink' });
    await expectText('sanjay@example.com');
    expect(vendor.ownerUserId).toBe(user.id);
  });

  it('rejects an incomplete ID', async () => {
    await openVendor();
    await lookUpAccount('3f2a-17');
    await expectText(/Paste the whole ID/);
  });

  it('names the listing that an account already owns', async () => {
    admin.lists.vendors.push(buildAdminVendor({ id: 'other-vendor', name: 'Mitti Studio' }));
    await openVendor();
    await lookUpAccount(admin.addUser({ vendorId: 'other-vendor' }).id);
    await expectText(/is linked to Mitti Studio/);
    expect(screen.getByRole('button', { name: 'Link account' })).toBeDisabled();
  });

  it('reports an account that was linked elsewhere after its lookup', async () => {
    server.on('PUT /admin/vendors/{id}/owner', () => {
      throw new HttpError(422, 'validation_failed', 'Invalid', { userId: 'Refused' });
    });
    await openVendor();
    await lookUpAccount(admin.addUser().id);
    await press('Link account');
    await expectText('This account has just been deleted or linked to another vendor');
  });

  it('warns that replacing the account declines open requests', async () => {
    await openLinkedVendor();
    await lookUpAccount(admin.addUser().id, 'Change account');
    await expectText(/the open requests are declined/);
  });

  it("unlinks without losing the form's unsaved changes", async () => {
    await openLinkedVendor();
    await fillField('Name', 'Chuna and Sons');
    await press('Unlink');
    await press('Unlink');
    await screen.findByRole('button', { name: 'Link an account' });
    expect(screen.getByDisplayValue('Chuna and Sons')).toBeOnTheScreen();
  });
});
