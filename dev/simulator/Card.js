import styles from './desk.module.css';

export default function Card({ title, aside, children }) {
  return (
    <section className={styles.card} aria-label={title}>
      <header>
        <h2 className={styles.caption}>{title}</h2>
        {aside}
      </header>
      {children}
    </section>
  );
}
