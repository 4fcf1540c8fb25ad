import type { Page } from '@playwright/test';
import { setStatus } from '../../backend/test/applications';
import { expect, PASSWORD, test } from '../fixtures';
import { tap } from '../steps';
import { setCrowdedScene } from './crowded-scene';
import { devices, inspect } from './inspect';

const MORE = /Más opciones|More options/;

/** Taps the first button of each name in turn, and inspects the sheet that the last one opens. */
async function open(page: Page, stop: string, ...buttons: RegExp[]) {
  for (const name of buttons) await page.getByRole('button', { name }).first().click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await inspect(page, stop);
}

async function close(page: Page) {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^(Cerrar|Close)$/ })
    .click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

for (const { name, options, country } of devices('mx-360')) {
  for (const accountType of ['player', 'professional', 'club']) {
    test(`${name}: the onboarding of a ${accountType}`, async ({ server, openApp }) => {
      const email = 'nueva@example.com';
      await server.visitor
        .post('/auth/signup', {
          email,
          password: PASSWORD,
          username: 'nueva',
          accountType,
          country,
          sport: 'football',
        })
        .expect(201);
      const account = await server.signIn(email);
      const required = {
        player: { birthDate: '2001-07-23', positionCode: 'striker' },
        professional: { proRole: 'physio' },
      };
      await account.patch('/me', { displayName: 'Nueva Inventada', ...required[accountType] }).expect(200);
      const page = await openApp(account, '/', options);
      for (const step of [1, 2, 3]) {
        await expect(page.getByRole('heading', { name: new RegExp(`(Paso|Step) ${step}`) })).toBeVisible();
        await inspect(page, `step ${step}`);
        if (step < 3) await tap(page, /Continuar|Continue/);
      }
      await open(page, 'region picker', /^(Provincia|Estado|Province or state):/);
    });
  }

  test(`${name}: the sheets of a career`, async ({ server, openApp }) => {
    const { player, entry } = await setCrowdedScene(server, country);
    const page = await openApp(player, '/history', options);
    await open(page, 'entry menu', /(Opciones de|Options for) CD Sur/);

    await tap(page, /^(Editar|Edit)$/);
    await open(page, 'season picker', /Elegir de la lista|Choose from the list/);
    await close(page);
    await page.getByRole('textbox', { name: 'Club', exact: true }).fill('Club Deportivo Inventado del Sur');
    await player.patch(`/me/history/${entry.id}`, { season: '2018/19', version: 2 }).expect(200);
    await open(page, 'conflict', /^(Guardar|Save)$/);

    await page.goto('/history/paste');
    await page
      .getByRole('textbox')
      .fill('Río Añil, 2001, 2005\nTemporada\tClub\tPJ\n2009-10\tCD Ribera\t28\n01/12/2011\tUD Páramo\t9');
    await tap(page, /^(Revisar|Review)$/);
    await expect(page.getByRole('button', { name: /(Corregir|Fix) 2/ })).toBeVisible();
    await inspect(page, 'paste review');
    await open(page, 'mend', /(Corregir|Fix) 2/);
  });

  test(`${name}: the sheets of a player`, async ({ server, openApp }) => {
    const { player, club, freshOffer } = await setCrowdedScene(server, country);
    const page = await openApp(player, '/offers', options);
    await open(page, 'offer filters', /^(Filtros|Filters)/);
    await page.goto(`/offers/${freshOffer.id}`);
    await open(page, 'map credits', /GeoNames/);
    await page.goto('/my-applications');
    await open(page, 'withdrawal', /^(Retirar|Withdraw)$/);
    await page.goto(`/u/${club.username}`);
    await open(page, 'profile menu', MORE);
    await open(page, 'block', /^(Bloquear|Block)$/);
  });

  test(`${name}: the sheets of a club`, async ({ server, openApp }) => {
    const { club, offer } = await setCrowdedScene(server, country);
    const page = await openApp(club, '/search', options);
    await open(page, 'search filters', /^(Filtros|Filters)/);
    await close(page);
    await open(page, 'position picker', /^(Posición|Position)/);
    await close(page);
    await open(page, 'area filter', /^(Zona|Area)/);
    await close(page);
    await open(page, 'order', /^(Orden|Order):/);
    await close(page);
    await open(page, 'saving a search', /^(Guardar búsqueda|Save search)$/);
    await page.goto(`/offer-editor?offerId=${offer.id}`);
    await open(page, 'offer deletion', /^(Eliminar|Delete) /);
  });

  test(`${name}: the sheets of a signing`, async ({ server, openApp }) => {
    const { club, player, offer, application } = await setCrowdedScene(server, country);
    await club.put(`/me/watchlist/${player.id}`, { note: 'Zurda, sale bien por alto.' }).expect(200);
    const page = await openApp(club, `/offers/${offer.id}/applications`, options);
    await page.getByRole('checkbox').last().click();
    await inspect(page, 'selection');
    await open(page, 'trial', /^(Citar a prueba|Call to a trial)$/);
    await close(page);
    await open(page, 'signing', /^(Fichar|Sign)$/);
    await page.goto(`/u/${player.username}`);
    await open(page, 'note', /^(Nota sobre|Note on) /);
    await close(page);
    await open(page, 'invitation', /^(Invitar a|Invite) /);
    await page.goto(`/offer-editor?offerId=${offer.id}`);
    await open(page, 'closing', /^(Cerrar (oferta|vacante)|Close offer)$/);

    await setStatus(club, application.id, 'trial').expect(200);
    const applicant = await openApp(player, '/my-applications', options);
    await expect(applicant.getByRole('radiogroup')).toBeVisible();
    await inspect(applicant, 'called to a trial');
    await setStatus(club, application.id, 'signed').expect(200);
    await open(applicant, 'after signing', /a mi trayectoria|to my career/);
  });

  test(`${name}: the sheets of a moderator`, async ({ server, openApp }) => {
    const { moderator } = await setCrowdedScene(server, country);
    const page = await openApp(moderator, '/staff/verifications', options);
    await open(page, 'document', /Ampliar|Enlarge/);
    await close(page);
    await open(page, 'rejection', /^(Rechazar|Reject)$/);
    await page.goto('/staff/reports');
    await open(page, 'suspension', /^(Suspender|Suspend)/);
  });
}
