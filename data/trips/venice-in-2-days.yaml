id: 446efbac-77cc-499c-9629-ea34aed12dcf
title: Venice in 2 days
summary: The great sights of St Mark's, then the market, churches and paintings across the Grand Canal. Each day ends where Venetians go for a drink.
stays:
  - city: venice
    days:
      - theme: St Mark's and the Grand Canal
        stops:
          - venice-st-marks-square
          - venice-st-marks-basilica
          - venice-doges-palace
          - { own: Lunch, minutes: 60 }
          - venice-grand-canal
          - venice-fondamenta-della-misericordia
      - theme: From the Rialto to Dorsoduro
        start: '09:30'
        stops:
          - venice-rialto-bridge
          - { id: venice-rialto-market, minutes: 60 }
          - venice-frari
          - { own: Lunch, minutes: 60 }
          - { id: venice-accademia-galleries, minutes: 120 }
          - venice-campo-santa-margherita
