import type { ProRole } from '@cantera/domain/catalog/enums';

// Everyone in the seeded data is invented: names are drawn at random from these lists, the commonest first.
const list = (words: string): string[] => words.split(/,\s*/);

export const GIVEN_NAMES = {
  men: list(`Daniel, Alejandro, Pablo, Diego, Javier, Carlos, Adrián, Álvaro, Sergio, Hugo, Miguel, Luis, Jorge, Mateo, Iván,
    Santiago, Rubén, Marcos, Óscar, Raúl, Emiliano, Héctor, Andrés, Víctor, Iker, Gael, Nicolás, Rodrigo, Joaquín, Unai, Pau, Íñigo,
    Leonardo, Saúl, Bruno, Tomás, Aitor, Ulises, Xoel, Cuauhtémoc`),
  women:
    list(`María, Lucía, Sofía, Paula, Laura, Ana, Carmen, Marta, Valeria, Daniela, Sara, Andrea, Alba, Ximena, Elena, Irene,
    Claudia, Fernanda, Nerea, Regina, Inés, Camila, Nuria, Rocío, Ainhoa, Renata, Celia, Itzel, Laia, Noelia, Mariana, Begoña, Julia,
    Aitana, Montserrat, Uxía, Maite, Citlali, Olga, Xóchitl`),
};

export const SURNAMES =
  list(`García, Hernández, Martínez, López, González, Rodríguez, Pérez, Sánchez, Fernández, Ramírez, Gómez, Flores,
  Díaz, Ruiz, Torres, Jiménez, Moreno, Cruz, Muñoz, Álvarez, Romero, Vázquez, Morales, Navarro, Reyes, Gutiérrez, Ortiz, Ramos, Castillo,
  Domínguez, Mendoza, Serrano, Aguilar, Molina, Blanco, Suárez, Ortega, Delgado, Castro, Núñez, Medina, Marín, Iglesias, Chávez, Garrido,
  Cortés, Santos, Lozano, Guerrero, Cano, Prieto, Méndez, Herrera, Peña, León, Márquez, Cabrera, Gallego, Vidal, Campos, Vega, Fuentes,
  Carrasco, Nieto, Pascual, Herrero, Montero, Hidalgo, Ibáñez, Ferrer, Durán, Benítez, Mora, Arias, Vargas, Carmona, Crespo, Román, Pastor,
  Soto, Sáez, Velasco, Soler, Parra, Esteban, Bravo, Rojas, Pardo, Merino, Franco, Espinosa, Lara, Rivas, Silva, Rivera, Casado, Arroyo,
  Redondo, Camacho, Otero, Luque, Galán, Montes, Ríos, Sierra, Segura, Carrillo, Soriano, Robles, Valero, Echeverría, Zamora, Villalobos,
  Quintero, Urrutia, Puig, Ocaña, Yáñez, Zubiaurre, Xicoténcatl`);

export const CLUB_PREFIXES = list(
  'CD, Atlético, Deportivo, Club, Unión, AD, Racing, Sporting, Academia, Juventud',
);

export const CLUB_PLACES =
  list(`Las Acacias, El Molino, Los Almendros, La Ribera, Valdeolmo, Las Lomas, El Mirador, Los Sauces, La Alameda,
  Monteclaro, El Robledal, Las Salinas, Puente Viejo, La Cañada, Los Fresnos, El Faro, Torrealta, Las Eras, Río Chico, La Estación,
  Los Arcos, El Encinar, Peñalba, Las Huertas, La Dehesa, Cerro Azul, Los Álamos, El Vergel, Fuentefría, La Atalaya`);

export const TROPHIES = list(
  'Liga regional, Copa Primavera, Torneo de Verano, Copa de la Ciudad, Campeonato escolar, Supercopa local',
);

export const PLAYER_BIOS = [
  'Busco equipo para la próxima temporada. Puedo entrenar cuatro días por semana.',
  'Compito desde los ocho años. Me gusta aprender y sumar en el vestuario.',
  'Estudio por las mañanas y entreno por las tardes. Puedo cambiar de ciudad.',
  'De vuelta tras un año fuera, con ganas de minutos.',
];

export const PROFESSIONAL_BIOS = [
  'Trabajo con equipos de base y sénior. Disponible entre semana y en días de partido.',
  'Busco un proyecto a largo plazo en el que cuidar a quien compite.',
];

export const CLUB_BIOS = [
  'Club de barrio con equipos en todas las edades. Entrenamos por las tardes.',
  'Apostamos por la gente joven: casi todo el primer equipo salió de casa.',
];

export const STAFF_TITLES: Record<ProRole, string> = {
  coach: 'Entrenador/a para el primer equipo',
  assistant_coach: 'Ayudante para el cuerpo técnico',
  analyst: 'Analista de partidos y rivales',
  physio: 'Fisioterapeuta para entrenamientos y partidos',
  psychologist: 'Psicólogo/a para la cantera',
  nutritionist: 'Nutricionista a tiempo parcial',
};

export const OFFER_DESCRIPTIONS = [
  'Reforzamos el equipo para la segunda vuelta. Entrenamos lunes, miércoles y viernes a las 20:00.',
  'Proyecto joven con el ascenso como objetivo. Buen ambiente y cuerpo técnico completo.',
  'Tenemos una baja para el resto de la temporada y buscamos a alguien que se incorpore ya.',
];
export const OFFER_REQUIREMENTS = [
  'Dos temporadas de experiencia en competición federada.',
  'Disponibilidad para viajar los fines de semana.',
];
export const OFFER_TERMS = [
  'Prueba de una semana',
  'Ficha y equipación incluidas',
  'Ayuda para transporte',
  'Alojamiento y ayuda mensual',
];

export const POSTS = [
  'Tres puntos muy trabajados. Gracias a quienes vinieron a animar.',
  'Primera semana de pretemporada terminada. Piernas cansadas, cabeza fresca.',
  'Hoy tocó sesión de vídeo: siempre se aprende más de una derrota.',
  'Por fin de vuelta con el grupo después de seis semanas de recuperación.',
  'El sábado jugamos en casa a las 18:00. ¡Nos vemos en la grada!',
  'Cien partidos con esta camiseta. Y los que quedan.',
];
export const COMMENTS = ['¡Qué grande!', 'A seguir así.', 'Mucho ánimo para el sábado.', 'Partidazo.'];

export const CHAT_LINES = [
  'Hola, hemos visto tu perfil y nos interesa conocerte.',
  '¡Hola! Muchas gracias. ¿Qué días entrenan?',
  'Martes y jueves a las 19:30. ¿Puedes venir a una prueba esta semana?',
  'Sí, el jueves me va perfecto.',
];
