const CHOICES = {
  'Phone app': '',
  'Phone’s browser': '?as=browser',
  Tablet: '?as=tablet',
  Desk: '?as=desk',
};

export function ShowAsPanel() {
  const {location} = window.parent;
  return (
    <section className="panel" aria-label="Show as">
      <h2>Show as</h2>
      <div className="pairs">
        {Object.entries(CHOICES).map(([label, search]) => (
          <button
            key={label}
            disabled={search === location.search}
            onClick={() => location.assign(`/${search}`)}
          >
            {label}
          </button>
        ))}
      </div>
    </section>
  );
}
