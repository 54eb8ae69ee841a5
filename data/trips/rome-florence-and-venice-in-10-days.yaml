id: 6a73cf51-2107-49e9-a646-9e0b82e815a8
title: Rome, Florence and Venice in 10 days
summary: The classic first trip to Italy, joined by fast trains of about two hours or less. It covers the main ruins, galleries and churches, with a day on the islands of the lagoon to finish.
stays:
  - city: rome
    days:
      - theme: Ancient Rome
        stops:
          - rome-colosseum
          - { id: rome-palatine-hill, minutes: 60 }
          - rome-roman-forum
          - { own: Lunch, minutes: 60 }
          - { id: rome-capitoline-museums, minutes: 105 }
          - rome-monti
      - theme: The Vatican
        stops:
          - rome-vatican-museums
          - { own: Lunch, minutes: 60 }
          - rome-st-peters-basilica
          - { id: rome-castel-sant-angelo, minutes: 75 }
      - theme: Bernini, fountains and squares
        stops:
          - rome-borghese-gallery
          - rome-spanish-steps
          - { own: Lunch, minutes: 60 }
          - rome-trevi-fountain
          - rome-pantheon
          - rome-piazza-navona
      - theme: The Aventine and Trastevere
        start: '09:30'
        stops:
          - { id: rome-baths-of-caracalla, minutes: 90 }
          - rome-orange-garden
          - { own: Lunch in Testaccio, minutes: 75 }
          - rome-santa-maria-in-trastevere
          - rome-janiculum
          - rome-trastevere
  - city: florence
    days:
      - theme: First look at Florence
        start: '14:00'
        stops:
          - florence-piazza-della-signoria
          - florence-santa-croce
          - florence-piazzale-michelangelo
      - theme: David and the Duomo
        stops:
          - florence-accademia
          - florence-duomo
          - florence-brunelleschis-dome
          - florence-mercato-centrale
          - florence-medici-chapels
          - florence-santa-maria-novella
      - theme: The Uffizi and the Oltrarno
        stops:
          - florence-uffizi
          - { own: Lunch, minutes: 60 }
          - florence-ponte-vecchio
          - { id: florence-pitti-palace, minutes: 90 }
          - { id: florence-boboli-gardens, minutes: 60 }
          - { id: florence-santo-spirito, minutes: 75 }
  - city: venice
    days:
      - theme: Down the Grand Canal
        start: '14:30'
        stops:
          - venice-grand-canal
          - venice-rialto-bridge
          - venice-fondamenta-della-misericordia
      - theme: St Mark's and Dorsoduro
        stops:
          - venice-st-marks-square
          - venice-st-marks-basilica
          - venice-doges-palace
          - { own: Lunch, minutes: 60 }
          - venice-accademia-galleries
          - venice-santa-maria-della-salute
      - theme: Islands of the lagoon
        start: '09:30'
        stops:
          - venice-murano
          - { own: Lunch, minutes: 60 }
          - { id: venice-burano, minutes: 90 }
          - { id: venice-torcello, minutes: 60 }
