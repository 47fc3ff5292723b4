// Listeners are on the document because live.js replaces the contents of <main>.

function closeMonthPicker() {
  document.getElementById('month-picker')?.removeAttribute('open');
}

document.addEventListener('click', ({ target }) => {
  if (target.closest('#print-button')) window.print();
  if (!target.closest('#month-picker')) closeMonthPicker();
});

document.addEventListener('keydown', ({ key }) => {
  if (key === 'Escape') closeMonthPicker();
});
