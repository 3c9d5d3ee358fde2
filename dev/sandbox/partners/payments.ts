import type { TopUp } from '@/domain/wallet/wallet';
import { hashId } from '@/functions/src/core/hash';
import type { PaymentOrder } from '@/functions/src/partners/payments';
import { formatFen } from '@/lib/format/money';

import { getServiceUrl } from '../../settings';
import type { Sandbox } from '../context';
import { html, type Html } from '../html';
import { sendWebhook } from '../webhooks';

const PAGE_PATH = '/checkout';
const MAX_ORDER_COUNT = 20;

interface Order extends PaymentOrder {
  payRef: string;
  status: TopUp['status'];
}

function renderOrder({ payRef, amountFen, status, returnUrl }: Order): Html {
  const form = html`<form method="post" action="${PAGE_PATH}/${payRef}">
    <button name="status" value="paid">Pay</button>
    <button name="status" value="failed">Decline</button>
  </form>`;
  return html`<article>
    <div>
      <h3>${formatFen(amountFen)} <span class="tag">${status}</span></h3>
      <p class="muted">Menpai wallet top-up · ${payRef}</p>
    </div>
    ${status !== 'paid' && form}
    <a href="${returnUrl}">Return to Menpai</a>
  </article>`;
}

/** Plays the payment gateway: its order endpoint, its payment page and its callback. */
export function registerPayments({ router, pages, address }: Sandbox): void {
  const orders = new Map<string, Order>();

  router.post('/payments/orders', ({ body }, response) => {
    const payRef = `PAY-${hashId(body.topUpId).slice(0, 12).toUpperCase()}`;
    if (!orders.has(payRef)) orders.set(payRef, { ...body, payRef, status: 'pending' });
    response.json({ payRef, paymentUrl: `${getServiceUrl(address, 'sandbox')}${PAGE_PATH}?payRef=${payRef}` });
  });

  router.post(`${PAGE_PATH}/:payRef`, async ({ params: { payRef }, body }, response) => {
    const order = orders.get(payRef);
    if (!order) {
      response.sendStatus(404);
      return;
    }
    if (order.status !== 'paid') order.status = body.status === 'paid' ? 'paid' : 'failed';
    const { topUpId, amountFen, status } = order;
    const reply = await sendWebhook(address, 'paymentWebhook', { topUpId, payRef, amountFen, status });
    const notice = `paymentWebhook replied ${reply.status}`;
    response.redirect(303, `${PAGE_PATH}?${new URLSearchParams({ payRef, notice })}`);
  });

  pages.push({
    path: PAGE_PATH,
    title: 'Payments',
    renderContent({ payRef }) {
      const visibleOrders = [...orders.values()].filter((order) => !payRef || order.payRef === payRef);
      return html`<h2>Payment gateway</h2>
        <p class="muted">Top-ups from the app appear here. No money moves.</p>
        ${visibleOrders.slice(-MAX_ORDER_COUNT).reverse().map(renderOrder)}`;
    },
  });
}
